import { attemptTask } from '../../utils/async';

/** A failure is only logged, because the scan that it reports is already stored. */
export function playHaptic({ services, state }, type) {
  if (state.settings.haptics) {
    attemptTask(services.logger, 'playHaptic', () =>
      services.haptics.playHaptic(type),
    );
  }
}
