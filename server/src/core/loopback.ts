const NAMES = ['127.0.0.1', 'localhost', '::1', '[::1]'];

export const isLoopback = (host: string): boolean => NAMES.includes(host.toLowerCase());
