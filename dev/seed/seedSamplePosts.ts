import type { EmulatorAdmin } from './emulatorAdmin';

// SCAFFOLD
export async function seedSamplePosts(admin: EmulatorAdmin): Promise<void> {}
