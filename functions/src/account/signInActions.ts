import { sendCode, verifyCode } from './signIn';

export const signInActions = { sendCode, verifyCode };
