// A phone scales text by itself, so the app only sets how far. React Native's preset reports twice the usual size.
import { render, screen } from '@testing-library/react-native';
import { TextField } from '../Field';
import { TextCeiling } from '../text-size';
import { Txt } from '../Txt';

test('text keeps its usual size in its style, and stops growing at the lowest limit that applies', () => {
  render(
    <>
      <Txt>Body</Txt>
      <TextField code label="Code" />
      <TextCeiling value={1.3}>
        <Txt>In a bar</Txt>
        <Txt variant="title">Title</Txt>
      </TextCeiling>
    </>,
  );
  expect(screen.getByText('Body')).toHaveStyle({ fontSize: 16, lineHeight: 22 });
  const limits = ['Body', 'In a bar', 'Title'].map((text) => screen.getByText(text).props.maxFontSizeMultiplier);
  expect(limits).toEqual([2, 1.3, 1.15]);
  expect(screen.getByLabelText('Code')).toHaveProp('maxFontSizeMultiplier', 1);
});
