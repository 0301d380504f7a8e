export * from './earnings';
export * from './geo';
export * from './insights';
export * from './metrics';
