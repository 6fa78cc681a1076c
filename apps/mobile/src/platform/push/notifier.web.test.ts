import { toast } from '../../ui';
import { notifier } from './notifier.web';

jest.mock('../../ui', () => ({ toast: { info: jest.fn(), error: jest.fn() } }));

it.each([
  ['report_rejected', 'error'],
  ['offer', 'info'],
] as const)('shows %s in the %s tone', async (type, tone) => {
  await notifier.show({ id: type, title: type, body: '', subject: { type } });
  expect(toast[tone]).toHaveBeenCalledWith(type, expect.anything());
});
