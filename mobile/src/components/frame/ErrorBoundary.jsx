import { Component } from "react";
import log from "@/utils/log";
import Button from "../Button";
import EmptyState from "../EmptyState";
import { RotateCcw, TriangleAlert } from "../icons";
import Screen from "../Screen";

export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  // An error's message can quote a customer's data, so only its kind and place are logged.
  componentDidCatch(error, { componentStack }) {
    log.error("screen.crashed", error.name, componentStack);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen
        title="Field Service"
        footer={
          <Button
            title="Start again"
            icon={RotateCcw}
            onPress={() => this.setState({ failed: false })}
          />
        }
      >
        <EmptyState
          icon={TriangleAlert}
          tone="amber"
          title="Something went wrong"
          message="Everything you saved is still on this phone. Start again to carry on."
        />
      </Screen>
    );
  }
}
