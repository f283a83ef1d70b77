import { defineSecret, defineString } from 'firebase-functions/params';

export const SMTP_URL = defineSecret('SMTP_URL');
export const MAIL_FROM = defineString('MAIL_FROM');
export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');
export const AI_BASE_URL = defineString('AI_BASE_URL');
export const AI_MODEL = defineString('AI_MODEL');
export const AI_API_KEY = defineSecret('AI_API_KEY');
