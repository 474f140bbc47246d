// Reads calls from standard input, one a line, and makes each on the engine as
// the library's JSI host objects do. What the speaker plays goes to the file
// named as the argument, as 32-bit floats of the left channel.
#include <audioapi/core/AudioContext.h>
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>
#include <audioapi/types/NodeOptions.h>

#include <algorithm>
#include <filesystem>
#include <fstream>
#include <iomanip>
#include <iostream>
#include <map>
#include <vector>

#include "PrintedEvents.h"

using namespace audioapi;

namespace {

/// Closed contexts are kept, as they are on a phone until garbage is collected.
std::map<int, std::shared_ptr<AudioContext>> contexts;
std::map<int, std::shared_ptr<AudioNode>> nodes;
std::map<int, std::shared_ptr<AudioParam>> params;
/// Each source, and the copy of its samples, to see which the engine frees.
std::vector<std::weak_ptr<void>> sourcesMade, clipsMade;
std::ofstream recording;

template <typename T>
T next() {
  T value;
  std::cin >> value;
  return value;
}

template <typename Node>
std::shared_ptr<Node> nodeAt(int id) {
  return std::static_pointer_cast<Node>(nodes.at(id));
}

/// Queues a change for the audio thread, or makes it now if that is stopped.
template <typename Target, typename Change>
void schedule(std::shared_ptr<Target> target, Change change) {
  target->scheduleAudioEvent([=](BaseAudioContext &) { change(*target); });
}

template <typename Change>
void changeSource(int id, Change change) {
  schedule(nodeAt<AudioBufferSourceNode>(id), change);
}

void settle(bool succeeded) {
  std::cout << "settled " << succeeded << '\n';
}

void createContext(int id) {
  auto context = std::make_shared<AudioContext>(
      next<float>(), std::make_shared<PrintedEvents>(), RuntimeRegistry{});
  context->initialize();
  contexts[id] = context;
  nodes[id] = context->getDestination();
}

void setBuffer(int id) {
  const auto sampleRate = next<float>();
  const auto file = next<std::filesystem::path>();
  const auto bytes = std::filesystem::file_size(file);
  auto clip = std::make_shared<AudioBuffer>(bytes / sizeof(float), 1, sampleRate);
  std::ifstream(file, std::ios::binary)
      .read(reinterpret_cast<char *>(clip->getChannel(0)->begin()), bytes);
  clipsMade.push_back(clip);
  auto block = std::make_shared<DSPAudioBuffer>(
      RENDER_QUANTUM_SIZE, 1, nodes.at(id)->getContextSampleRate());
  changeSource(id, [=](auto &source) { source.setBuffer(clip, block); });
}

/// Lets go of every node but the outputs, as once JavaScript's garbage is collected.
void collectGarbage(int) {
  params.clear();
  std::erase_if(nodes, [](const auto &entry) { return !contexts.contains(entry.first); });
}

void countAlive(int) {
  const auto alive = [](const auto &made) {
    return std::ranges::count_if(made, [](const auto &each) { return !each.expired(); });
  };
  std::cout << "alive " << clipsMade.size() << ' ' << alive(clipsMade) << ' ' << alive(sourcesMade)
            << '\n';
}

/// Plays one block, then tells the state and the clock of every context.
void playBlock(int) {
  std::vector<float> left(RENDER_QUANTUM_SIZE);
  if (IOSAudioPlayer::newest != nullptr) {
    std::copy_n(IOSAudioPlayer::newest->pull().getChannel(0)->begin(), left.size(), left.begin());
  }
  recording.write(reinterpret_cast<char *>(left.data()), left.size() * sizeof(float));

  for (const auto &[id, context] : contexts) {
    const auto isRunning = context->getState() == ContextState::RUNNING;
    const auto state = context->isClosed() ? "closed" : isRunning ? "running" : "suspended";
    std::cout << "context " << id << ' ' << state << ' ' << context->getCurrentTime() << '\n';
  }
  std::cout << "played" << std::endl;
}

/// Each is given the id of its context, node or parameter, and reads its other arguments.
const std::map<std::string, void (*)(int)> CALLS = {
    {"createContext", createContext},
    {"resume", [](int id) { settle(contexts.at(id)->resume()); }},
    {"suspend", [](int id) { settle(contexts.at(id)->suspend()); }},
    {"close", [](int id) { contexts.at(id)->close(); settle(true); }},

    {"createGain", [](int id) { nodes[id] = contexts.at(next<int>())->createGain({}); }},
    {"createBufferSource", [](int id) {
       const AudioBufferSourceOptions options{BaseAudioBufferSourceOptions{}};
       nodes[id] = contexts.at(next<int>())->createBufferSource(options);
       sourcesMade.push_back(nodes[id]);
     }},
    {"connect", [](int id) { nodes.at(id)->connect(nodes.at(next<int>())); }},
    {"disconnect", [](int id) { nodes.at(id)->disconnect(); }},

    {"gain", [](int id) { params[id] = nodeAt<GainNode>(next<int>())->getGainParam(); }},
    {"detune", [](int id) {
       params[id] = nodeAt<AudioBufferSourceNode>(next<int>())->getDetuneParam();
     }},
    {"playbackRate", [](int id) {
       params[id] = nodeAt<AudioBufferSourceNode>(next<int>())->getPlaybackRateParam();
     }},
    {"setValue", [](int id) {
       schedule(params.at(id), [value = next<float>()](auto &param) { param.setValue(value); });
     }},
    {"setValueAtTime", [](int id) {
       const auto value = next<float>();
       const auto time = next<double>();
       schedule(params.at(id), [=](auto &param) { param.setValueAtTime(value, time); });
     }},
    {"linearRampToValueAtTime", [](int id) {
       const auto value = next<float>();
       const auto time = next<double>();
       schedule(params.at(id), [=](auto &param) { param.linearRampToValueAtTime(value, time); });
     }},

    {"setBuffer", setBuffer},
    {"clearBuffer", [](int id) {
       changeSource(id, [](auto &source) { source.setBuffer(nullptr, nullptr); });
     }},
    {"start", [](int id) {
       const auto time = next<double>();
       const auto offset = next<double>();
       const auto duration = next<double>();
       changeSource(id, [=](auto &source) { source.start(time, offset, duration); });
     }},
    {"stop", [](int id) {
       changeSource(id, [time = next<double>()](auto &source) { source.stop(time); });
     }},
    {"onEnded", [](int id) {
       nodeAt<AudioBufferSourceNode>(id)->assignOnEndedCallbackId(next<uint64_t>());
     }},

    // The system's doings, not the app's.
    {"playBlock", playBlock},
    {"collectGarbage", collectGarbage},
    {"countAlive", countAlive},
    {"stopSpeaker", [](int) { IOSAudioPlayer::newest->stop(); }},
};

} // namespace

int main(int, char **arguments) {
  recording.open(arguments[1], std::ios::binary);
  std::cout << std::setprecision(17);
  for (std::string call; std::cin >> call;) {
    CALLS.at(call)(next<int>());
  }
  recording.close();
  // Whatever the graph still holds is left to the system, as when an app ends.
  std::_Exit(std::cin.eof() ? 0 : 1);
}
