import express from 'express';

export function createFundRouter() {
  return express.Router();
}
