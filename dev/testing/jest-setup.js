const { format } = require('node:util');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList renders no items without layout measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

// The preset's Modal mock never calls onDismiss, which iOS calls once a modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react');
  class Modal extends Component {
    componentDidUpdate(previousProps) {
      const isIos = require('react-native').Platform.OS === 'ios';
      if (isIos && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
    render() {
      return this.props.visible === false ? null : createElement('Modal', this.props);
    }
  }
  return { __esModule: true, default: Modal };
});

let consoleErrors = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleErrors = [];
  console.error = (...parts) => consoleErrors.push(format(...parts));
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`Unexpected console.error calls:\n${consoleErrors.join('\n')}`);
});
