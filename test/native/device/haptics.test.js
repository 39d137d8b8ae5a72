import { playHaptic } from '../../../device/haptics';
import { expoModules } from '../../support/native/expo-modules';
import { describePlatform } from '../../support/native/platforms';

describePlatform('ios', () => {
  test('plays a light impact', async () => {
    await playHaptic();
    expect(expoModules.ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
  });
});

describePlatform('android', () => {
  test('plays a system effect that every supported API level has', async () => {
    await playHaptic();
    expect(expoModules.ExpoHaptics.performHapticsAsync).toHaveBeenCalledWith('context-click');
  });
});
