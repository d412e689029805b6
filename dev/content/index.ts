import type { Server } from '@/functions/src/server';

/** Runs at every start of a local stack, also over data kept from an earlier run. */
export async function publishSampleContent(_server: Server, _adminUid: string): Promise<void> {}
