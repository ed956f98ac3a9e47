import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/quantities/units';
import type { Result } from '@/domain/result';

import { parseStoredJson, type WriteError, writeJson } from '../storage/json-storage';
import type { StoreDependencies } from '../storage/store-dependencies';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  defaultUnitSystem: z.enum(UNIT_SYSTEMS),
  showFractions: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  /** Unreadable settings load as the defaults. */
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<Result<null, WriteError>>;
}

export type SettingsStore = StoreApi<SettingsState>;

function getRegionUnitSystem(regionCode: string | null): UnitSystem {
  if (regionCode === 'US') return 'us';
  return regionCode === 'GB' ? 'uk' : 'metric';
}

export function createSettingsStore({
  storage,
  enqueueWrite,
  regionCode,
}: Pick<StoreDependencies, 'storage' | 'enqueueWrite' | 'regionCode'>): SettingsStore {
  const defaults: Settings = {
    theme: 'system',
    defaultUnitSystem: getRegionUnitSystem(regionCode),
    showFractions: true,
  };

  return createStore<SettingsState>((setState, getState) => ({
    settings: defaults,
    isLoaded: false,

    loadSettings: async () => {
      const json = await storage.getItem(SETTINGS_KEY).catch(() => null);
      setState({ settings: parseStoredJson(json, settingsSchema) ?? defaults, isLoaded: true });
    },

    updateSettings: (changes) =>
      enqueueWrite(async () => {
        const settings = { ...getState().settings, ...changes };
        const written = await writeJson(storage, SETTINGS_KEY, settings);
        if (written.ok) setState({ settings });
        return written;
      }),
  }));
}
