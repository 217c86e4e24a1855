// Metro compiles global.css for NativeWind; tests do not need its styles.
export default {}
