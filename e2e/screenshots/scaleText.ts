import type {TextProps} from 'react-native';

interface Fiber {
  return: Fiber | null;
  type?: {displayName?: string};
  memoizedProps: TextProps;
}

/**
 * Runs in the page, and approximates Dynamic Type and `adjustsFontSizeToFit`. react-native-web
 * drops the props for font scaling, so they are read from React's fibers.
 */
export function scaleText(fontScale: number) {
  function findTextProps(element: HTMLElement): TextProps {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    while (fiber && !/^Text(Input)?$/.test(fiber.type?.displayName ?? '')) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps ?? {};
  }

  const texts = [...document.querySelectorAll<HTMLElement>('#app [dir]')].map(
    element => {
      const {allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit} =
        findTextProps(element);
      const maxScale =
        allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
      const scale = Math.min(fontScale, maxScale);
      element.style.zoom = String(scale);
      return {element, scale, adjustsFontSizeToFit};
    },
  );

  for (const text of texts.filter(
    ({adjustsFontSizeToFit}) => adjustsFontSizeToFit,
  )) {
    const {element} = text;
    while (element.scrollWidth > element.clientWidth && text.scale > 0.5) {
      text.scale -= 0.05;
      element.style.zoom = String(text.scale);
    }
  }
}
