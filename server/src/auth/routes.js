import express from 'express';

export function createAuthRouter() {
  return express.Router();
}
