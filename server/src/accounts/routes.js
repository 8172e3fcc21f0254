import express from 'express';

export function createAccountRouter() {
  return express.Router();
}
