// Drops two known library messages, which would otherwise cover the app with an overlay.
// Import this module before the app: the stack navigator logs its message while it loads.
const LIBRARY_MESSAGES = [
  // react-native-circular-progress, in web development builds.
  'transform-origin',
  // @react-navigation/stack.
  'InteractionManager has been deprecated',
];

for (const level of ['warn', 'error'] as const) {
  const logMessage = console[level];
  console[level] = (...parts: unknown[]) => {
    const text = parts.filter((part) => typeof part === 'string').join(' ');
    if (!LIBRARY_MESSAGES.some((message) => text.includes(message))) logMessage(...parts);
  };
}
