import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];
export type Me = Schemas['Me'];
