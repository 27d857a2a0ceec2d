import type { AxiosStatic } from 'axios' with { 'resolution-mode': 'import' };

export function loadAxios(): AxiosStatic;
