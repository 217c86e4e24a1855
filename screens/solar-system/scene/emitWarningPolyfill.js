// The CommonJS entry of three, which @react-three/fiber requires, calls process.emitWarning while
// it loads. React Native does not define that function.
process.emitWarning ??= () => {}
