export type Accent = 'action' | 'gold' | 'good' | 'warning' | 'bad';
export type Tone = Accent | 'text' | 'second' | 'quiet' | 'onAction';
type Ground = 'screen' | 'card' | 'inset' | 'border' | 'outline' | 'backdrop';
export type Palette = Record<Tone | Ground, string>;
export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Palette> = {
  dark: {
    screen: '#0A1628',
    card: '#0F1E3A',
    inset: '#152338',
    border: '#1A3A5A',
    outline: '#4A6C8F',
    backdrop: '#020810B8',
    text: '#FFFFFF',
    second: '#7FA8C8',
    quiet: '#7598BB',
    action: '#00C8E8',
    onAction: '#0A1628',
    gold: '#FFB830',
    good: '#00E8A0',
    warning: '#FFB830',
    bad: '#FF4D6A',
  },
  light: {
    screen: '#F6F7F9',
    card: '#FFFFFF',
    inset: '#F1F4F8',
    border: '#E2E8F0',
    outline: '#8A9097',
    backdrop: '#0F172A73',
    text: '#0F172A',
    second: '#475569',
    quiet: '#5D6B7F',
    action: '#225FE7',
    onAction: '#FFFFFF',
    gold: '#AC4E02',
    good: '#047853',
    warning: '#A15702',
    bad: '#CE0C17',
  },
};

/** The fill and border of a tag, notice or selected item. Past 8%, its text falls below 4.5:1. */
export const tinted = (color: string) => ({
  backgroundColor: `${color}14`,
  borderColor: `${color}54`,
});
