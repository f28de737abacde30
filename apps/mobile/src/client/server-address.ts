import { serverOrigin } from '@/platform/device';

export const serverUrl = (path: string) => new URL(path, serverOrigin).toString();
