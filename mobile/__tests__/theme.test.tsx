import { act, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/dist/test';
import { Button } from '@/components/ui/Button';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePreferences } from '@/store/preferences';
import { PALETTES } from '@/utils/ui/palette';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function contrast(...colors) {
  const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  const [a, b] = colors.map((hex) =>
    channels(hex).reduce((sum, value, at) => sum + linear(value) * [0.2126, 0.7152, 0.0722][at], 0.05),
  );
  return Math.max(a / b, b / a);
}

test.each(['light', 'dark'])('every text colour of the %s theme reaches 4.5:1 on its grounds', (scheme) => {
  const palette = PALETTES[scheme];
  const pairs = ['ink', 'link', 'good', 'bad'].flatMap((text) =>
    ['page', 'card', 'raised'].map((ground) => [text, ground]),
  );
  pairs.push(['onBrand', 'brand'], ['onGlow', 'glow']);
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
});

test("the app's classes compile to phone styles that follow the theme", () => {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  setupAllComponents();
  registerCSS(execFileSync(process.execPath, tailwind, { env, encoding: 'utf8', stdio: 'pipe' }), { inlineRem: 16 });
  render(
    <ThemeScope>
      <Button label="Save" onPress={() => {}} />
    </ThemeScope>,
  );

  for (const theme of ['dark', 'light']) {
    act(() => void usePreferences.setState({ theme }));
    const rgba = (token) => `rgba(${channels(PALETTES[theme][token]).join(', ')}, 1)`;
    expect(StyleSheet.flatten(screen.getByRole('button').props.style)).toMatchObject({
      backgroundColor: rgba('brand'),
      minHeight: 48,
    });
    expect(StyleSheet.flatten(screen.getByText('Save').props.style)).toMatchObject({
      color: rgba('onBrand'),
      fontFamily: 'Pretendard-Bold',
      fontSize: 16,
    });
  }
});
