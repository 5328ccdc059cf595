export * from './Header/Header';
export * from './Screen/Screen';
