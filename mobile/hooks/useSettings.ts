import { DEFAULT_SETTINGS, type Settings } from '@text-editor/core/settings/settings';
import { create } from 'zustand';

/** A mirror that the settings service keeps current. Change it through `services.settings.update`. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
