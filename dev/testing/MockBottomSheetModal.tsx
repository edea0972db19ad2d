import { Component, type ReactNode } from 'react';

/** Unlike the library's published mock, renders its children only while presented. */
export class MockBottomSheetModal extends Component<{
  children: ReactNode;
  onDismiss?: () => void;
}> {
  override state = { isPresented: false };

  present() {
    this.setState({ isPresented: true });
  }

  dismiss() {
    this.setState({ isPresented: false }, this.props.onDismiss);
  }

  override render() {
    return this.state.isPresented ? this.props.children : null;
  }
}
