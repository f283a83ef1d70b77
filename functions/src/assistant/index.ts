import { defineAiCallable } from '../ai/aiCallable';
import { assistantTask } from './assistantTask';
import { suggestReframesTask } from './suggestReframesTask';

export const assistant = defineAiCallable(assistantTask);
export const suggestReframes = defineAiCallable(suggestReframesTask);
