import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Coordinates = { latitude: number; longitude: number };
export type MapRegion = Coordinates & { latitudeDelta: number; longitudeDelta: number };

export type MapPin = Coordinates & {
  id: string;
  /** What a screen reader says. */
  title: string;
  /** Drawn on the pin, such as a price. */
  label?: string;
  /** Makes the pin a cluster of this many places. */
  count?: number;
  selected?: boolean;
};

export type MapProps = {
  label: string;
  /** The map opens here, and moves whenever these numbers change. */
  region: MapRegion;
  pins: MapPin[];
  /** False for a still map inside a scrolling screen. */
  interactive?: boolean;
  onRegionChange?: (region: MapRegion) => void;
  onPinPress?: (pin: MapPin) => void;
  style?: StyleProp<ViewStyle>;
};

/** Open for as long as it is mounted. Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  title: string;
  value?: string;
  min?: string;
  max?: string;
  onClose: (picked?: string) => void;
};

export type Reminder = {
  id: string;
  /** In milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  /** The path of the screen that a tap opens, such as `/trips`. */
  link: string;
};

export type SharedFile = { name: string; mime: string; contents: string };

export type PhoneServices = {
  Map: ComponentType<MapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's own copies of the files and PDFs that it has shared. */
  eraseSharedFiles(): void;
  sharePdf(document: { name: string; html: string }): Promise<void>;
  print(html: string): Promise<void>;
  openLink(url: string): Promise<void>;
  paymentBrowser: {
    /** Resolves once the page is closed or has returned. That says nothing of the outcome. */
    open(url: string): Promise<void>;
    dismiss(): void;
  };
  reminders: {
    /** Replaces all that are scheduled. Resolves to false if the traveler does not allow them. */
    replaceAll(reminders: Reminder[]): Promise<boolean>;
    /** Reports the link of each tapped reminder, including one that started the app. */
    onOpen(listener: (link: string) => void): () => void;
  };
  watchConnectivity(listener: (online: boolean) => void): () => void;
  /** Asks for permission if need be. Null when it is refused or there is no fix. */
  locate(): Promise<Coordinates | null>;
};
