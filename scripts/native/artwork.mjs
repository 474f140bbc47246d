/** The pictures that `scripts/icons.mjs` writes and the native check expects. */
import { ASSETS, RES, readXml } from './project.mjs';

export const ICON = 'web/icon.svg';

/** The background and accent of `src/components/look/theme.js`. */
export const LAUNCH_COLORS = {
  light: { background: '#FAF7F2', mark: '#4F3CC9' },
  dark: { background: '#14131A', mark: '#A99BFF' },
};

const LAUNCH_MARK_POINTS = 144;
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** `square` is opaque, since each store cuts its own corners. `mark` has no ground. */
export const BITMAPS = [
  {
    file: `${ASSETS}/AppIcon.appiconset/icon.png`,
    size: 1024,
    shape: 'square',
  },
  { file: 'android/play-store-icon.png', size: 512, shape: 'square' },
  // Android 7 has no adaptive icons.
  ...Object.entries(LAUNCHER_PIXELS).flatMap(([density, size]) => [
    {
      file: `${RES}/mipmap-${density}/ic_launcher.png`,
      size,
      shape: 'rounded',
    },
    {
      file: `${RES}/mipmap-${density}/ic_launcher_round.png`,
      size,
      shape: 'circle',
    },
  ]),
  ...Object.entries(LAUNCH_COLORS).flatMap(([scheme, { mark }]) =>
    [2, 3].map(scale => ({
      file: `${ASSETS}/LaunchMark.imageset/${scheme}@${scale}x.png`,
      size: LAUNCH_MARK_POINTS * scale,
      shape: 'mark',
      color: mark,
    })),
  ),
];

/** Android's own canvases: 108 dp for an icon layer and 288 dp for a splash icon. */
export const VECTORS = [
  {
    file: `${RES}/drawable/ic_launcher_foreground.xml`,
    canvasDp: 108,
    iconDp: 72,
    color: '#FFFFFF',
  },
  {
    file: `${RES}/drawable/launch_mark.xml`,
    canvasDp: 288,
    iconDp: LAUNCH_MARK_POINTS,
    color: '@color/launch_mark',
  },
];

/** The icon's paths as an Android vector drawable. */
export function vectorDrawable({ canvasDp, iconDp, color }) {
  const [icon] = readXml(ICON).svg;
  const side = Number(icon.rect[0].width);
  const viewport = (side * canvasDp) / iconDp;
  const margin = (viewport - side) / 2;
  const strokes = icon.g[0].path.map(
    path => `
        <path
            android:pathData="${path.d}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${path['stroke-width']}" />`,
  );
  const fills = icon.path.map(
    path => `
        <path
            android:fillColor="${color}"
            android:pathData="${path.d}" />`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons.mjs from ${ICON}. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">${[...strokes, ...fills].join('')}
    </group>
</vector>
`;
}
