import { createRequire } from 'node:module';
import { Router } from 'express';

const require = createRequire(import.meta.url);

const ASSET_PATHS = {
  'styles.css': require.resolve('./styles.css'),
  'mark.png': require.resolve('@midmak/mobile/assets/images/mark.png'),
  'regular.ttf':
    require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  'bold.ttf':
    require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf'),
};

export function createAssetRouter(): Router {
  const router = Router();
  for (const [name, path] of Object.entries(ASSET_PATHS)) {
    // The clone may be inside a directory whose name starts with a dot.
    router.get(`/${name}`, (_request, response) => response.sendFile(path, { dotfiles: 'allow' }));
  }
  return router;
}
