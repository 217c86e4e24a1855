// Replaces expo-gl, so that the native Canvas and three's renderer run against a recording context.
import { useEffect } from 'react'

// The methods that expo-gl declares but throws from.
const UNIMPLEMENTED_METHOD_PATTERN =
  /^(compressedTex|renderbufferStorageMultisample|getBufferSubData|getTexParameter)|Sync/

const PARAMETERS = { VERSION: 'OpenGL ES 3.0', SCISSOR_BOX: [0, 0, 0, 0], VIEWPORT: [0, 0, 0, 0] }

// A constant is its own name, which is enough to tell the queries apart.
const QUERIES = {
  getContextAttributes: () => ({ alpha: true }),
  getExtension: () => null,
  getParameter: (name) => PARAMETERS[name] ?? 4096,
  getProgramInfoLog: () => '',
  getProgramParameter: (_, name) => (name === 'LINK_STATUS' ? true : 0),
  getShaderInfoLog: () => '',
  getShaderPrecisionFormat: () => ({ precision: 23 }),
}

/** `mode` is `working`, `throwing` (the renderer cannot start) or `silent` (no context arrives). */
export const fakeGl = {
  mode: 'working',
  calls: [],
  listCalls: (methodName) => fakeGl.calls.filter(({ name }) => name === methodName),
  countCalls: (methodName) => fakeGl.listCalls(methodName).length,
}

function createMethod(name) {
  return (...parameters) => {
    if (fakeGl.mode === 'throwing' || UNIMPLEMENTED_METHOD_PATTERN.test(name)) {
      throw new Error(`EXGL: ${name}() is unavailable`)
    }
    fakeGl.calls.push({ name, parameters })
    return name in QUERIES ? QUERIES[name](...parameters) : {}
  }
}

function createContext() {
  return new Proxy(
    { drawingBufferWidth: 1170, drawingBufferHeight: 2532 },
    { get: (fields, name) => fields[name] ?? (/^[A-Z]/.test(name) ? name : createMethod(name)) }
  )
}

export function GLView({ onContextCreate }) {
  useEffect(() => {
    if (fakeGl.mode !== 'silent') onContextCreate(createContext())
  }, [onContextCreate])
  return null
}
