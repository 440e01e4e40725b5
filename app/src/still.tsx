// The server's entry to the app: scripts/still.ts bundles it, and server/src/web/pages.ts calls it.
import { ServerContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { Language } from '@tiffin/core';
import pLimit from 'p-limit';
import { renderToStaticMarkup } from 'react-dom/server';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Answer } from './api/answers';
import { clockOffset } from './api/clock';
import { areasKey, kitchenKey, kitchensKey, type Kitchen } from './api/kitchens';
import { queryClient } from './api/query-client';
import { serviceKey } from './api/service';
import { KitchenScreen } from './features/browse/kitchen-screen';
import { chooseLanguage, startI18n } from './i18n/i18n';
import { Navigation } from './navigation/navigation';
import { codeKey } from './navigation/route-screen';
import { dark, light, ThemeProvider } from './ui/theme';

/** Browse with `kitchens`, or one kitchen's page with `kitchen`. */
interface Scene {
  path: string;
  language: Language;
  service: Answer<'/service'>;
  areas: Answer<'/areas'>;
  kitchens?: Answer<'/kitchens'>;
  kitchen?: Kitchen;
}

const phone = { x: 0, y: 0, width: 360, height: 740, scale: 1, fontScale: 1 };
const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };
Dimensions.set({ window: phone, screen: phone });

// The server cannot know the device's colour scheme, so CSS chooses.
const colors = Object.fromEntries(
  Object.keys(light).map((name) => [name, `var(--${name})`]),
) as typeof light;
const declare = (palette: typeof light) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join('');

const sheetOf = StyleSheet as unknown as { getSheet: () => { textContent: string } };
const rules = `
:host { position: fixed; inset: 0; display: flex; ${declare(light)} }
@media (prefers-color-scheme: dark) { :host { ${declare(dark)} } }
[aria-disabled], [readonly] { opacity: 0.6; }`;

const started = startI18n();

async function draw(scene: Scene): Promise<string> {
  const { path, language, service, areas, kitchens, kitchen } = scene;
  await started;
  await chooseLanguage(language);
  clockOffset.set(service.now - Date.now());
  queryClient.clear();
  queryClient.setQueryData(serviceKey, service);
  queryClient.setQueryData(areasKey, areas);
  queryClient.setQueryData(kitchensKey, kitchens);
  queryClient.setQueryData(codeKey('Kitchen'), () => KitchenScreen);
  if (kitchen) queryClient.setQueryData(kitchenKey(kitchen.id), kitchen);

  const markup = renderToStaticMarkup(
    <ServerContainer location={{ pathname: path, search: '' }}>
      <SafeAreaProvider initialMetrics={{ frame: phone, insets: noInsets }}>
        <ThemeProvider colors={colors}>
          <QueryClientProvider client={queryClient}>
            <Navigation />
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServerContainer>,
  );
  const style = sheetOf.getSheet().textContent + rules;
  // A closed root keeps this second copy of the screen, and its styles, apart from the app's.
  return `<still-page lang="${language}"><template shadowrootmode="closed"><style>${style}</style>${markup}</template></still-page>`;
}

// The app has one language and one cache.
const inTurn = pLimit(1);

/** The markup of a `<still-page>`. */
export const drawStill = (scene: Scene): Promise<string> => inTurn(draw, scene);
