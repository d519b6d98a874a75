import type { AppDriver } from './app-driver';
import { createMember } from './member';

/** Opens Connections for a new member and connects the simulated health store. */
export async function connectHealthStore(app: AppDriver, dayCount: number) {
  const member = await createMember();
  await app.setDevSetting('healthStoreDayCount', String(dayCount));
  await app.openScreen('/connections', member);
  await app.pressButton('Connect: Apple Health');
  await app.findText('Last synced').waitFor();
  return member;
}
