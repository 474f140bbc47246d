// The parts of react-native-audio-api that the app's graph needs, unchanged.
// They share most of their headers, so one unit compiles several times faster.
#include <audioapi/core/AudioContext.cpp>
#include <audioapi/core/AudioNode.cpp>
#include <audioapi/core/AudioParam.cpp>
#include <audioapi/core/BaseAudioContext.cpp>
#include <audioapi/core/destinations/AudioDestinationNode.cpp>
#include <audioapi/core/effects/GainNode.cpp>
#include <audioapi/core/sources/AudioBufferBaseSourceNode.cpp>
#include <audioapi/core/sources/AudioBufferSourceNode.cpp>
#include <audioapi/core/sources/AudioFileSourceNode.cpp>
#include <audioapi/core/sources/AudioScheduledSourceNode.cpp>
#include <audioapi/core/sources/MediaElementAudioSourceNode.cpp>
#include <audioapi/core/utils/AudioGraphManager.cpp>
#include <audioapi/core/utils/buffer/BufferProcessorBase.cpp>
#include <audioapi/core/utils/buffer/SingleBufferProcessor.cpp>
#include <audioapi/core/utils/param/ParamRenderQueue.cpp>
#include <audioapi/dsp/VectorMath.cpp>
#include <audioapi/dsp/WsolaTimeStretcher.cpp>
#include <audioapi/utils/events/PositionChangedDispatcher.cpp>

// Its buffers derive from a class of JSI.
#include <jsi/jsi.cpp>
