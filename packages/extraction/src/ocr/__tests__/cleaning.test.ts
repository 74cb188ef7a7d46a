import { describe, expect, it } from 'vitest';
import { countInkPixels, drawImage, TEXT_HEIGHT } from '../../../test/drawImage.ts';
import { normalizeIllumination, removeBackground } from '../image/background.ts';
import { eraseBrokenRules } from '../image/brokenRules.ts';
import { findComponents } from '../image/components.ts';
import { darkenFaintText } from '../image/contrast.ts';
import { invertDarkBands, isDarkTheme } from '../image/darkBands.ts';
import { eraseOutsidePaper } from '../image/paperMask.ts';

function drawCell(paintBackground = () => {}, textColor = 'black') {
  return drawImage(600, 400, (context) => {
    paintBackground(context);
    context.fillStyle = textColor;
    context.fillText('Kalium 4,7', 200, 210);
  });
}

function expectOnlyText(image) {
  expect(findComponents(image, 128)).toHaveLength(findComponents(drawCell(), 128).length);
}

function paintShadow(context) {
  context.fillStyle = '#787878';
  context.fillRect(0, 0, 280, 400);
}

describe('normalizeIllumination', () => {
  it('removes a shadow and keeps the text in it', () => {
    expectOnlyText(normalizeIllumination(drawCell(paintShadow)));
  });
});

describe('removeBackground', () => {
  it('removes the rules of a grid', () => {
    const image = drawCell((context) => {
      context.fillRect(0, 225, 600, 3);
      context.fillRect(180, 0, 3, 400);
    });

    expectOnlyText(removeBackground(image, TEXT_HEIGHT));
  });

  it('removes a shaded band', () => {
    const image = drawCell((context) => {
      context.fillStyle = '#7c7c7c';
      context.fillRect(0, 175, 600, 50);
    });

    expectOnlyText(removeBackground(image, TEXT_HEIGHT));
  });
});

describe('eraseBrokenRules', () => {
  it('erases a rule with gaps', () => {
    const image = drawCell((context) => {
      for (let y = 0; y < 400; y += 10) context.fillRect(180, y, 2, 7);
    });

    eraseBrokenRules(image);

    expect(image).toEqual(drawCell());
  });

  it('keeps a column of the digit 1', () => {
    const image = drawImage(200, 400, (context) => {
      for (let y = 30; y < 400; y += 36) context.fillText('1', 100, y);
    });
    const inkPixelCount = countInkPixels(image);

    eraseBrokenRules(image);

    expect(countInkPixels(image)).toBe(inkPixelCount);
  });
});

describe('invertDarkBands', () => {
  it('turns white text on a band into dark text', () => {
    const image = drawCell((context) => context.fillRect(60, 174, 480, 51), 'white');

    invertDarkBands(image, TEXT_HEIGHT);

    expectOnlyText(image);
  });

  it('leaves dark text on a grey band', () => {
    const paintBand = (context) => {
      context.fillStyle = '#909090';
      context.fillRect(60, 174, 480, 51);
    };
    const image = drawCell(paintBand);

    invertDarkBands(image, TEXT_HEIGHT);

    expect(image).toEqual(drawCell(paintBand));
  });
});

describe('isDarkTheme', () => {
  it('detects light text on a dark ground', () => {
    const image = drawImage(300, 100, (context) => {
      context.fillRect(0, 0, 300, 100);
      context.fillStyle = 'white';
      context.fillText('Kalium 4,7', 40, 60);
    });

    expect(isDarkTheme(image)).toBe(true);
  });

  it('does not take a page on a dark surface for one', () => {
    expect(isDarkTheme(drawCell((context) => context.fillRect(0, 0, 600, 170)))).toBe(false);
  });
});

describe('darkenFaintText', () => {
  it('turns grey text black', () => {
    const image = drawCell(undefined, '#828282');

    darkenFaintText(image);

    expectOnlyText(image);
  });
});

describe('eraseOutsidePaper', () => {
  it('erases a textured surface beside the page', () => {
    const image = drawCell((context) => {
      for (let index = 0; index < 12 * 50; index++) {
        const level = (index * 37) % 120;
        context.fillStyle = `rgb(${level}, ${level}, ${level})`;
        context.fillRect(8 * (index % 12), 8 * Math.floor(index / 12), 8, 8);
      }
    });
    const inkImage = structuredClone(image);

    eraseOutsidePaper(inkImage, image);

    expectOnlyText(inkImage);
  });
});

describe('findComponents', () => {
  it('joins the arms of a shape that meet only at its bottom', () => {
    const image = drawImage(40, 40, (context) => {
      context.fillRect(5, 5, 3, 20);
      context.fillRect(20, 5, 3, 20);
      context.fillRect(5, 25, 18, 3);
    });

    expect(findComponents(image, 128)).toEqual([
      { left: 5, top: 5, right: 23, bottom: 28, area: 174, minLevel: 0 },
    ]);
  });
});
