import type { Locator } from '@playwright/test';
import type { TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/**
 * Sizes the rendered text as a phone does at the system font scale `fontScale`, and replaces the
 * sizes of an earlier call. react-native-web ignores `allowFontScaling`, `maxFontSizeMultiplier`
 * and `adjustsFontSizeToFit`, so they are read from the React tree.
 */
export function applyFontScale(app: Locator, fontScale: number) {
  return app.evaluate((root, systemScale) => {
    const ANIMATION_ID = 'fontScale';

    function getTextProps(element: Element): TextProps {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber: ReactFiber | null = fiberEntry?.[1] ?? null;
      while (fiber) {
        const props = fiber.memoizedProps;
        if (props?.maxFontSizeMultiplier !== undefined || props?.allowFontScaling !== undefined) {
          return props;
        }
        fiber = fiber.return;
      }
      return {};
    }

    /** A finished animation overrides styles without changing the attributes that React owns. */
    function scaleText(elements: Element[], getScale: (element: Element) => number) {
      const keyframes = elements.map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          fontSize: `calc(${fontSize} * ${getScale(element)})`,
          lineHeight:
            lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${getScale(element)})`,
        };
      });
      elements.forEach((element, index) =>
        element.animate([keyframes[index] ?? {}], { id: ANIMATION_ID, fill: 'forwards' }),
      );
    }

    root
      .getAnimations({ subtree: true })
      .filter(animation => animation.id === ANIMATION_ID)
      .forEach(animation => animation.cancel());

    const texts = [...root.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    scaleText(texts, text => {
      const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(text);
      return allowFontScaling ? Math.min(systemScale, maxFontSizeMultiplier ?? Infinity) : 1;
    });

    for (const text of texts) {
      if (text.scrollWidth > text.clientWidth && getTextProps(text).adjustsFontSizeToFit) {
        const fitScale = text.clientWidth / (text.scrollWidth + 2);
        scaleText([text, ...text.querySelectorAll('span')], () => fitScale);
      }
    }
  }, fontScale);
}
