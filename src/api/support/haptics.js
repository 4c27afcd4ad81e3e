export function playHaptic({ services, state }, type) {
  if (state.settings.haptics) {
    services.haptics.playHaptic(type);
  }
}
