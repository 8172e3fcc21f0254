import express from 'express';

export function createAlertRouter() {
  return express.Router();
}
