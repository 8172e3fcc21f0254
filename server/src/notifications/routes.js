import express from 'express';

export function createNotificationRouter() {
  return express.Router();
}
