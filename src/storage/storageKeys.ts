export const STORAGE_KEYS = {
  history: 'history.v1',
  settings: 'settings.v1',
  entitlement: 'entitlement.v1',
  draft: 'draft.v1',
} as const;
