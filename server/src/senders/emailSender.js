import nodemailer from 'nodemailer';

/** Returns a sender whose `send(message)` delivers a nodemailer message through the provider's SMTP server. */
export function createEmailSender({ smtpUrl, emailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl, { from: emailFrom });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
