import nodemailer from 'nodemailer';

// Query parameters of SMTP_URL with the same names override these.
const TIMEOUTS_MS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

/** Keeps only the codes of a nodemailer error, whose message quotes the server's reply and the recipient. */
function createDeliveryError({ code, responseCode }) {
  const error = new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode ?? 'none'}`);
  return Object.assign(error, { code, responseCode });
}

/** Returns a sender whose `send(message)` delivers a nodemailer message through the provider's SMTP server. */
export function createEmailSender({ smtpUrl, emailFrom }) {
  const transport = nodemailer.createTransport(
    { url: smtpUrl, ...TIMEOUTS_MS, disableFileAccess: true, disableUrlAccess: true },
    { from: emailFrom },
  );
  return {
    async send(message) {
      await transport.sendMail(message).catch((error) => {
        throw createDeliveryError(error);
      });
    },
  };
}
