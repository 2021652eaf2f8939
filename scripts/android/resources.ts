import { DARK_PALETTE, LIGHT_PALETTE, LOGO_PATHS, LOGO_SIZE } from '@lintel/theme';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const HEADER = '<!-- Generated from packages/theme by `npm run android:icons`. -->';

/** An adaptive icon is 108 units wide, and a mask keeps at least the central circle of 66. */
const CANVAS_SIZE = 108;

function renderFile(lines: string[]): string {
  return [HEADER, ...lines, ''].join('\n');
}

function renderLogo(): string {
  const offset = (CANVAS_SIZE - LOGO_SIZE) / 2;
  return renderFile([
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${CANVAS_SIZE}dp"`,
    `  android:height="${CANVAS_SIZE}dp"`,
    `  android:viewportWidth="${CANVAS_SIZE}"`,
    `  android:viewportHeight="${CANVAS_SIZE}">`,
    `  <group android:translateX="${offset}" android:translateY="${offset}">`,
    ...LOGO_PATHS.map(
      (path) => `    <path android:fillColor="${DARK_PALETTE.accent}" android:pathData="${path}" />`,
    ),
    '  </group>',
    '</vector>',
  ]);
}

function renderColors(colors: Record<string, string>): string {
  return renderFile([
    '<resources>',
    ...Object.entries(colors).map(([name, color]) => `  <color name="${name}">${color}</color>`),
    '</resources>',
  ]);
}

/** The resources behind the launcher icon, the splash screen and native controls, by path. */
export function renderResources(): Record<string, string> {
  return {
    [`${RESOURCE_DIRECTORY}/drawable/logo.xml`]: renderLogo(),
    [`${RESOURCE_DIRECTORY}/values/colors.xml`]: renderColors({
      accent: LIGHT_PALETTE.accent,
      brand_background: DARK_PALETTE.background,
    }),
    [`${RESOURCE_DIRECTORY}/values-night/colors.xml`]: renderColors({
      accent: DARK_PALETTE.accent,
    }),
  };
}
