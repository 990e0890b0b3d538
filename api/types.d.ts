import type { components, operations } from './schema';

export type Schemas = components['schemas'];
export type Query<OperationId extends keyof operations> = operations[OperationId]['parameters']['query'];
