import iconFontUrl from '@ant-design/icons-react-native/fonts/antoutline.ttf?url';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const [iconFont] = await Promise.all([
  new FontFace('antoutline', `url(${iconFontUrl})`).load(),
  LoadSkiaWeb({locateFile: () => canvasKitUrl}),
]);
document.fonts.add(iconFont);

// Skia binds to CanvasKit on import, so the app is imported only now.
const {mountApp} = await import('./mountApp');
await mountApp();
