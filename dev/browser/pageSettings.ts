import { ControlApi } from '../controlApi';
import type { PageSettings } from '../viteConfig';

declare const PAGE_SETTINGS: PageSettings;

export const pageSettings = PAGE_SETTINGS;
export const controlApi = new ControlApi(pageSettings.ports.control);
