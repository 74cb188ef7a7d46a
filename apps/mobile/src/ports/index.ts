export * from './apiClient.ts';
export type * from './connectivity.ts';
export type * from './datePicker.ts';
export type * from './device.ts';
export type * from './files.ts';
export type * from './services.ts';
export * from './storage.ts';
