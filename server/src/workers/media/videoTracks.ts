import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type Output,
} from 'mediabunny';

/** Bounds the index that is reserved for a track: about twice 120 s at 960 frames a second. */
const MAX_PACKET_COUNT = 250_000;

/** A position in an input track, and the output track that its packets go to. */
export interface TrackCursor {
  sink: EncodedPacketSink;
  packet: EncodedPacket | null;
  packetCount: number;
  /** The last packet in decoding order that is presented. */
  lastSequenceNumber: number;
  writePacket(packet: EncodedPacket): Promise<void>;
}

async function openTrack(
  track: InputTrack,
  endTimeSec: number,
): Promise<Omit<TrackCursor, 'writePacket'>> {
  const sink = new EncodedPacketSink(track);
  let packetCount = 0;
  let lastSequenceNumber = -Infinity;
  for await (const { timestamp, sequenceNumber } of sink.packets(
    undefined,
    undefined,
    { metadataOnly: true },
  )) {
    if (++packetCount >= MAX_PACKET_COUNT) {
      throw new Error(`Unsupported track: packetCount=${packetCount}`);
    }
    if (timestamp < endTimeSec) {
      lastSequenceNumber = sequenceNumber;
    }
  }
  let packet = await sink.getFirstPacket();
  // A clip cut without re-encoding can start with frames that no player can decode.
  while (packet?.type === 'delta') {
    packet = await sink.getNextPacket(packet);
  }
  if (!packet) {
    throw new Error('The track has no key packet');
  }
  return { sink, packet, packetCount, lastSequenceNumber };
}

export async function addVideoTrack(
  output: Output,
  track: InputVideoTrack,
  endTimeSec: number,
): Promise<TrackCursor> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw new Error('The video codec is unsupported');
  }
  const cursor = await openTrack(track, endTimeSec);
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
    maximumPacketCount: cursor.packetCount,
  });
  return {
    ...cursor,
    writePacket: packet => source.add(packet, { decoderConfig }),
  };
}

export async function addAudioTrack(
  output: Output,
  track: InputAudioTrack,
  endTimeSec: number,
): Promise<TrackCursor> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw new Error('The audio codec is unsupported');
  }
  const cursor = await openTrack(track, endTimeSec);
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, {
    maximumPacketCount: cursor.packetCount,
  });
  return {
    ...cursor,
    writePacket: packet => source.add(packet, { decoderConfig }),
  };
}

/** Copies all packets in timestamp order, so that the muxer never buffers a whole track. */
export async function copyPackets(
  cursors: readonly TrackCursor[],
  startTimeSec: number,
): Promise<void> {
  const getTimestamp = ({ packet }: TrackCursor): number =>
    packet?.timestamp ?? Infinity;
  for (;;) {
    const cursor = cursors.reduce((earliest, other) =>
      getTimestamp(other) < getTimestamp(earliest) ? other : earliest,
    );
    const { packet } = cursor;
    if (!packet) {
      return;
    }
    await cursor.writePacket(
      packet.clone({ timestamp: packet.timestamp - startTimeSec }),
    );
    cursor.packet =
      packet.sequenceNumber < cursor.lastSequenceNumber
        ? await cursor.sink.getNextPacket(packet)
        : null;
  }
}
