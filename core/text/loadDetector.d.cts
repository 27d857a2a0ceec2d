export function loadDetector(): { analyse(bytes: Uint8Array): { name: string; confidence: number }[] };
