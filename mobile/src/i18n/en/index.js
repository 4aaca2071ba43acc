export * from './auth';
export * from './booking';
export * from './common';
export * from './errors';
export * from './profile';
