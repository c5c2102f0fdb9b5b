import path from 'node:path';
import fastifyStatic from '@fastify/static';

const PAGE_ASSETS_DIRECTORY = path.join(import.meta.dirname, '../page/public');
const APP_ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../../assets');

/** The page's style and script, and the fonts and logo that it shares with the app. */
export async function registerAssetRoutes(app) {
  await app.register(fastifyStatic, {root: [PAGE_ASSETS_DIRECTORY, APP_ASSETS_DIRECTORY]});
}
