import { render, screen } from '@testing-library/react-native';

import { BooleanIllustration, ChoiceIllustration } from '../ChoiceIllustration';

it('hides a choice illustration from screen readers', () => {
  render(<ChoiceIllustration field="bloating" value="a lot" size={44} />);

  expect(screen.toJSON()).toMatchObject({ props: { accessible: false, 'aria-hidden': true } });
});

it('hides a boolean illustration from screen readers', () => {
  render(<BooleanIllustration field="mucus" size={44} />);

  expect(screen.toJSON()).toMatchObject({ props: { accessible: false, 'aria-hidden': true } });
});
