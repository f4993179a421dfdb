import { World } from '../../server/test/world';
import {
  createScratchDatabase,
  dropDatabase,
  renameDatabase,
} from '../database';
import { seedDemo } from './seed';

export const devDatabase = 'mendshift_dev';

/** Seeds under another name first, so that an interrupted run never leaves half of the demo data in use. */
export async function remakeDevDatabase(): Promise<void> {
  const database = await createScratchDatabase('seeding');
  console.log('Making the demo data…');
  try {
    const world = await World.start(database.url);
    await seedDemo(world, new Date()).finally(() => world.stop());
    await dropDatabase(devDatabase);
    await renameDatabase(database.name, devDatabase);
  } finally {
    await database.drop();
  }
}
