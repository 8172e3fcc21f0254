import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH to the executable`);
}

// Skia needs WebGL, which a machine without a GPU provides only through SwiftShader.
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath,
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-HK',
  timezoneId: 'Asia/Hong_Kong',
};
