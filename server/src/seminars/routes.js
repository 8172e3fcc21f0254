import express from 'express';

export function createSeminarRouter() {
  return express.Router();
}
