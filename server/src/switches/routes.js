import express from 'express';

export function createSwitchRouter() {
  return express.Router();
}
