import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const INPUT_SIZE = 40;
const HIDDEN_SIZE = 256;
const FLOAT_BYTES = 4;

/** Byte offsets of the little-endian float32 tensors in the pinned `pretrained.pt`. */
const LSTM_LAYER_OFFSETS = [
  { inputWeight: 269883, hiddenWeight: 433723, inputBias: 5676603, hiddenBias: 5680699 },
  { inputWeight: 1482299, hiddenWeight: 2530875, inputBias: 5684795, hiddenBias: 5688891 },
  { inputWeight: 3579451, hiddenWeight: 4628027, inputBias: 5692987, hiddenBias: 5697083 },
];
const LINEAR_OFFSETS = { weight: 7731, bias: 6699 };

/** PyTorch orders the LSTM gates i, f, g, o; ONNX orders them i, o, f, g. */
const ONNX_GATE_ORDER = [0, 3, 1, 2];

/**
 * Converts Resemblyzer's PyTorch checkpoint to an ONNX model that maps `mels`
 * [frame, batch, 40] to unit-length `embeddings` [batch, 256].
 */
export function convertSpeakerEncoder(checkpoint: Buffer): Uint8Array {
  const graph: onnx.IGraphProto = {
    name: 'speaker_encoder',
    input: [describeFloatTensor('mels', ['frame', 'batch', INPUT_SIZE])],
    output: [describeFloatTensor('embeddings', ['batch', HIDDEN_SIZE])],
    initializer: [
      ...readLstmTensors(checkpoint),
      createFloatTensor(
        'linear_weight',
        [HIDDEN_SIZE, HIDDEN_SIZE],
        readFloats(checkpoint, LINEAR_OFFSETS.weight, HIDDEN_SIZE * HIDDEN_SIZE)
      ),
      createFloatTensor(
        'linear_bias',
        [HIDDEN_SIZE],
        readFloats(checkpoint, LINEAR_OFFSETS.bias, HIDDEN_SIZE)
      ),
      { name: 'axis0', dims: [1], dataType: TensorProto.DataType.INT64, int64Data: [0] },
      { name: 'axis1', dims: [1], dataType: TensorProto.DataType.INT64, int64Data: [1] },
    ],
    node: [
      createLstmNode(0, 'mels', ['directed0']),
      createNode('Squeeze', ['directed0', 'axis1'], ['sequence0']),
      createLstmNode(1, 'sequence0', ['directed1']),
      createNode('Squeeze', ['directed1', 'axis1'], ['sequence1']),
      createLstmNode(2, 'sequence1', ['', 'directed_state']),
      createNode('Squeeze', ['directed_state', 'axis0'], ['state']),
      createNode('Gemm', ['state', 'linear_weight', 'linear_bias'], ['projected'], { transB: 1 }),
      createNode('Relu', ['projected'], ['rectified']),
      createNode('LpNormalization', ['rectified'], ['embeddings']),
    ],
  };
  return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 14 }], graph }).finish();
}

function readLstmTensors(checkpoint: Buffer): onnx.ITensorProto[] {
  const rowCount = ONNX_GATE_ORDER.length * HIDDEN_SIZE;
  return LSTM_LAYER_OFFSETS.flatMap((offsets, layerIndex) => {
    const inputSize = layerIndex === 0 ? INPUT_SIZE : HIDDEN_SIZE;
    const inputWeight = readGates(checkpoint, offsets.inputWeight, inputSize);
    const hiddenWeight = readGates(checkpoint, offsets.hiddenWeight, HIDDEN_SIZE);
    const biases = Buffer.concat([
      readGates(checkpoint, offsets.inputBias, 1),
      readGates(checkpoint, offsets.hiddenBias, 1),
    ]);
    return [
      createFloatTensor(`W${layerIndex}`, [1, rowCount, inputSize], inputWeight),
      createFloatTensor(`R${layerIndex}`, [1, rowCount, HIDDEN_SIZE], hiddenWeight),
      createFloatTensor(`B${layerIndex}`, [1, 2 * rowCount], biases),
    ];
  });
}

function readGates(checkpoint: Buffer, byteOffset: number, columnCount: number): Buffer {
  const gateSize = HIDDEN_SIZE * columnCount;
  return Buffer.concat(
    ONNX_GATE_ORDER.map(gateIndex =>
      readFloats(checkpoint, byteOffset + gateIndex * gateSize * FLOAT_BYTES, gateSize)
    )
  );
}

function readFloats(checkpoint: Buffer, byteOffset: number, floatCount: number): Buffer {
  return checkpoint.subarray(byteOffset, byteOffset + floatCount * FLOAT_BYTES);
}

function createFloatTensor(name: string, dims: number[], rawData: Buffer): onnx.ITensorProto {
  return { name, dims, dataType: TensorProto.DataType.FLOAT, rawData };
}

function describeFloatTensor(name: string, dims: (number | string)[]): onnx.IValueInfoProto {
  const dim = dims.map(size =>
    typeof size === 'number' ? { dimValue: size } : { dimParam: size }
  );
  return { name, type: { tensorType: { elemType: TensorProto.DataType.FLOAT, shape: { dim } } } };
}

function createLstmNode(layerIndex: number, input: string, output: string[]): onnx.INodeProto {
  const weightNames = ['W', 'R', 'B'].map(prefix => `${prefix}${layerIndex}`);
  return createNode('LSTM', [input, ...weightNames], output, { hidden_size: HIDDEN_SIZE });
}

function createNode(
  opType: string,
  input: string[],
  output: string[],
  integerAttributes: Record<string, number> = {}
): onnx.INodeProto {
  const attribute = Object.entries(integerAttributes).map(([name, value]) => ({
    name,
    type: AttributeProto.AttributeType.INT,
    i: value,
  }));
  return { opType, input, output, attribute };
}
