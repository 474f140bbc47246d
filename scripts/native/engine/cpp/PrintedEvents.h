// Prints the engine's events, which a phone would queue for JavaScript.
#pragma once

#include <audioapi/events/IAudioEventHandlerRegistry.h>

#include <iostream>

namespace audioapi {

class PrintedEvents : public IAudioEventHandlerRegistry {
 public:
  // The listeners themselves stay in JavaScript.
  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }
  void unregisterHandler(AudioEvent, uint64_t) override {}

  bool dispatchEvent(AudioEvent, uint64_t listener, AudioEventPayload &&) noexcept override {
    std::cout << "event " << listener << '\n';
    return true;
  }
  bool dispatchEventFromAudioThread(
      AudioEvent event, uint64_t listener, AudioEventPayload &&payload) noexcept override {
    return dispatchEvent(event, listener, std::move(payload));
  }
};

} // namespace audioapi
