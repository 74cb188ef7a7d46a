import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../useFormSubmit';

function renderSubmission(onSubmit) {
  return renderHook(() => useFormSubmit(useForm(), onSubmit));
}

it('submits once for two taps that precede the next render', async () => {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  const submitForm = (await renderSubmission(onSubmit)).result.current;

  await act(async () => {
    submitForm();
    submitForm();
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('submits again after a failure', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new Error('storage is full'));
  const { result } = await renderSubmission(onSubmit);
  await act(async () => result.current());

  await act(async () => result.current());

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
